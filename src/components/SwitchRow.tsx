import type { ReactNode } from 'react';

import { ListRow } from './ListRow';
import { SwitchTrack } from './SwitchTrack';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  hasSeparator?: boolean;
}

/** A ListRow that toggles as a whole. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      trailing={<SwitchTrack isOn={value} />}
      onPress={() => onChange(!value)}
    />
  );
}
