import type { ReactNode } from 'react';
import { showToast } from '../../components/toast';
import { useUser } from '../../context/session';
import type { ScreenProps } from '../../navigation/params';
import { ProfileForm } from './ProfileForm';

export default function EditProfile({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const saved = (): void => {
    showToast('Profile saved');
    navigation.goBack();
  };
  return <ProfileForm user={useUser()} submitLabel="Save profile" onSaved={saved} />;
}
