import type { Option } from './option';

export const MATCH_LENGTHS: Option<3 | 5>[] = [
  { value: 5, label: 'Best of 5' },
  { value: 3, label: 'Best of 3' },
];
