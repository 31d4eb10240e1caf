import type { ComponentProps, ReactNode } from 'react';
import { Divider as PaperDivider } from 'react-native-paper';

export const Divider = (props: Pick<ComponentProps<typeof PaperDivider>, 'style'>): ReactNode => (
  <PaperDivider bold {...props} />
);
