import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { messageOf } from '../../api/ApiError';
import { serverUrl } from '../../api/client';
import type { LocalFile } from '../../api/filePart';
import { pickPhoto, uploadPhoto } from '../../services/media';
import { colors, radius } from '../../theme/theme';
import { Button } from '../Button';
import { Row } from '../layout';
import { IconDisc } from '../ListRow';
import { Field } from './Field';
import type { FieldProps } from './form';

const PREVIEW_SIZE = 72;

interface PhotoFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** A round picture of a person, cropped square. */
  portrait?: boolean;
  /** Pass it on to `FormPage`'s `busy`, so that the form is not saved without its photo. */
  onBusy?: (busy: boolean) => void;
  /** Hears whether a picked photo has yet to reach the server, as after a failed upload. */
  onUnsent?: (unsent: boolean) => void;
}

/** Uploads a photo as soon as it is picked, and holds its path. A failed one is kept to retry. */
export function PhotoField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  portrait = false,
  onBusy,
  onUnsent,
}: PhotoFieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  const [unsent, setUnsent] = useState<LocalFile | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<string>();
  useEffect(() => onUnsent?.(unsent !== null), [onUnsent, unsent]);

  async function send(photo: LocalFile | null): Promise<void> {
    if (!photo) return;
    setUnsent(photo);
    setFailure(undefined);
    setProgress(0);
    onBusy?.(true);
    try {
      field.onChange(await uploadPhoto(photo, setProgress));
      setUnsent(null);
    } catch (error) {
      setFailure(messageOf(error));
    }
    setProgress(null);
    onBusy?.(false);
  }

  const choose = (): void =>
    void pickPhoto({ square: portrait }).then(send, (error) => setFailure(messageOf(error)));
  const remove = (): void => {
    setUnsent(null);
    setFailure(undefined);
    field.onChange(null);
  };
  const source = unsent?.uri ?? (field.value ? serverUrl(field.value) : null);

  return (
    <Field label={label} hint={hint} error={failure}>
      <Row wrap>
        {source ? (
          <Image source={source} alt={label} style={[styles.preview, portrait && styles.round]} />
        ) : (
          <View style={styles.blank}>
            <IconDisc icon="camera-outline" size={PREVIEW_SIZE} />
          </View>
        )}
        {progress !== null ? (
          <Button
            busy
            kind="outline"
            label={`Uploading ${Math.round(progress * 100)}%`}
            onPress={choose}
          />
        ) : (
          <>
            {unsent ? (
              <Button
                kind="outline"
                icon="refresh"
                label="Retry upload"
                onPress={() => void send(unsent)}
              />
            ) : (
              <Button
                kind="outline"
                label={source ? 'Change photo' : 'Add a photo'}
                onPress={choose}
              />
            )}
            {source && <Button kind="link" label="Remove" onPress={remove} />}
          </>
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: radius.control },
  round: { borderRadius: radius.round },
  blank: { borderRadius: radius.round, borderWidth: 1, borderColor: colors.outline },
});
