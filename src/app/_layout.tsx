import type { ReactElement } from 'react';
import { Providers } from '@/components/frame/providers';
import { Screens } from '@/components/frame/screens';

export default function Root(): ReactElement {
  return (
    <Providers>
      <Screens />
    </Providers>
  );
}
