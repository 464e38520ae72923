import { useRequestUpdates } from '../../services/players';

export default function RequestUpdates(): null {
  useRequestUpdates();
  return null;
}
