import { Maximize2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { usePhoto } from '../../hooks/requests/use-queries';
import { useVisit } from '../../hooks/navigation/use-visit';
import { LoadStatus } from '../../ui/LoadStatus';
import { Photo } from '../../ui/Photo';
import { PhotoViewer } from '../../ui/PhotoViewer';
import { Inline } from '../../ui/Text';
import styles from './StoredDocument.module.css';

const TITLE = 'Registration document';

export function DocumentPhoto({ jpeg }: { jpeg: Blob }): ReactNode {
  const [enlarged, setEnlarged] = useState(false);
  const { showing } = useVisit();
  if (enlarged && !showing) setEnlarged(false);
  return (
    <div>
      <button type="button" className={styles.preview} onClick={() => setEnlarged(true)}>
        <Photo className={styles.document} jpeg={jpeg} alt={TITLE} />
        <Inline>
          <Maximize2 />
          Enlarge
        </Inline>
      </button>
      {enlarged && <PhotoViewer jpeg={jpeg} title={TITLE} onClose={() => setEnlarged(false)} />}
    </div>
  );
}

export function StoredDocument({ url }: { url: string }): ReactNode {
  const query = usePhoto(url);
  if (query.data) return <DocumentPhoto jpeg={query.data} />;
  return <LoadStatus what="The photo" query={query} />;
}
