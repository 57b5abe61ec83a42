import type { ReactNode } from 'react';
import { usePhoto } from '../../hooks/use-queries';
import { LoadFailure } from '../../ui/LoadFailure';
import { Photo } from '../../ui/Photo';
import { Loading } from '../../ui/Spinner';
import styles from './StoredDocument.module.css';

export function DocumentPhoto({ jpeg }: { jpeg: Blob }): ReactNode {
  return <Photo className={styles.document} jpeg={jpeg} alt="Registration document" />;
}

export function StoredDocument({ url }: { url: string }): ReactNode {
  const { data, error, refetch } = usePhoto(url);
  if (data) return <DocumentPhoto jpeg={data} />;
  if (error) return <LoadFailure what="The photo" error={error} onRetry={refetch} />;
  return <Loading>Loading the photo…</Loading>;
}
