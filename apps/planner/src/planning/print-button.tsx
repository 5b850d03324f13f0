import { fileName } from '@shootday/documents';
import { Printer } from 'lucide-react';
import type { ReactNode } from 'react';
import { DownloadButton } from '../files/download-button';
import { useDay } from '../shoots/day-context';

export function PrintButton({ paper }: { paper: 'schedule' | 'shot-list' | 'sides' }): ReactNode {
  const { id, title, date } = useDay().shoot;
  return (
    <DownloadButton
      px={10}
      leftSection={<Printer size={14} />}
      fileName={fileName(`${title} ${date} ${paper}`, 'pdf')}
      from={(api) => api.getBytes(`shoots/${id}/${paper}/pdf`)}
    >
      {paper === 'sides' ? 'Sides' : 'PDF'}
    </DownloadButton>
  );
}
