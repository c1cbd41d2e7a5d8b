import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { SharePayload } from '@/domain/share-payload';
import { ImportForm, type ImportFormValues } from './import-form';
import { ImportReview } from './import-review';

export function ImportScreen(): ReactNode {
  // The form lives here, so that its text is still there after Cancel in the preview.
  const form = useForm<ImportFormValues>({ defaultValues: { text: '' } });
  const [payload, setPayload] = useState<SharePayload | null>(null);

  return payload ? (
    <ImportReview payload={payload} onCancel={() => setPayload(null)} />
  ) : (
    <ImportForm form={form} onDecode={setPayload} />
  );
}
