import type { ReactNode } from 'react';
import { Typography } from './Typography';

export function Footnote({ text }: { text: string }): ReactNode {
  return (
    <Typography variant="caption" tone="textSecondary" isCentered>
      {text}
    </Typography>
  );
}
