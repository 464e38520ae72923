import { useResultUploads } from '../../services/leaguesOutbox';

export default function ResultUploads(): null {
  useResultUploads();
  return null;
}
