import { AppRoot } from '@/bootstrap/app-root';
import { type ReactNode, useEffect, useState } from 'react';
import { BrowserDialogHost } from './browser/dialogs';
import { createDevEnvironment, type DevEnvironment } from './dev-environment';
import { DeveloperMenu } from './menu/developer-menu';

export function DevRoot(): ReactNode {
  const [environment, setEnvironment] = useState<DevEnvironment | null>(null);

  useEffect(() => {
    if (!environment) void createDevEnvironment().then(setEnvironment);
  }, [environment]);

  if (!environment) return null;
  return (
    <AppRoot services={environment.services}>
      <BrowserDialogHost />
      <DeveloperMenu environment={environment} onRestart={() => setEnvironment(null)} />
    </AppRoot>
  );
}
