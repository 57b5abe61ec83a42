import { ExternalLink, FileSpreadsheet, Share } from 'lucide-react';
import type { ReactNode } from 'react';
import {
  useDocumentLink,
  useOpenDocument,
  useShareLink,
  useShareStatementCsv,
} from '../../hooks/use-document';
import { useNavigation } from '../../hooks/use-navigation';
import { useToast } from '../../hooks/use-toast';
import type { DocumentLink, DocumentRequest } from '../../lib/contract/document';
import { formatZonedDateTime } from '../../lib/display/time';
import { Button } from '../../ui/Button';
import { Cell, Group } from '../../ui/Group';
import { LoadFailure } from '../../ui/LoadFailure';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Loading } from '../../ui/Spinner';
import { Lead } from '../../ui/Text';
import styles from './DocumentPage.module.css';

function LinkActions({ title, link }: { title: string; link: DocumentLink }): ReactNode {
  const { url, expiresAt } = link;
  const toast = useToast();
  const opening = useOpenDocument();
  const sharing = useShareLink();
  const share = () =>
    sharing.mutate(
      { title, url },
      { onSuccess: (how) => how === 'copied' && toast('Link copied') },
    );
  return (
    <>
      <Group
        title="Link"
        note={`Anyone who has this link can open it until ${formatZonedDateTime(Date.parse(expiresAt))}.`}
      >
        <Cell>
          <p className={styles.link} translate="no">
            {url}
          </p>
        </Cell>
      </Group>
      {(sharing.error ?? opening.error) && (
        <Notice tone="problem" title="That did not work here">
          Select the link above and copy it.
        </Notice>
      )}
      <Button look="filled" icon={ExternalLink} onClick={() => opening.mutate(url)}>
        Open to print or save
      </Button>
      <Button look="tinted" icon={Share} onClick={share}>
        Share link
      </Button>
    </>
  );
}

interface Props {
  title: string;
  lead: string;
  request: DocumentRequest;
  children?: ReactNode;
}

function DocumentPage({ title, lead, request, children }: Props): ReactNode {
  const { data, error, isPending, refetch } = useDocumentLink(request);
  return (
    <Screen title={title} onBack={useNavigation().back}>
      <Lead>{lead}</Lead>
      {isPending && <Loading>Making its link…</Loading>}
      {error && <LoadFailure what="Its link" error={error} onRetry={refetch} />}
      {data && <LinkActions title={title} link={data} />}
      {children}
    </Screen>
  );
}

export function CertificatePage({ id }: { id: string }): ReactNode {
  return (
    <DocumentPage
      title="Certificate"
      lead="For a track, a border post or anyone else who asks. It shows your name, the vehicle, and the state of this cover at the moment that it is opened."
      request={{ kind: 'certificate', sessionId: id }}
    />
  );
}

export function ReceiptCopyPage({ id }: { id: string }): ReactNode {
  return (
    <DocumentPage
      title="Receipt to print"
      lead="This trip, how its amount adds up and what was paid, as a page to print or save as PDF."
      request={{ kind: 'receipt', sessionId: id }}
    />
  );
}

export function StatementPage({ id }: { id: string }): ReactNode {
  const year = Number(id);
  const csv = useShareStatementCsv();
  return (
    <DocumentPage
      title="Statement"
      lead={`Every trip that began in ${year} and what it cost, as a page to print or save as PDF, or as a file for a spreadsheet.`}
      request={{ kind: 'statement', year }}
    >
      <Button
        look="tinted"
        icon={FileSpreadsheet}
        busy={csv.isPending}
        onClick={() => csv.mutate(year)}
      >
        Save as CSV
      </Button>
      {csv.error && <Notice tone="problem" title={csv.error.message} />}
    </DocumentPage>
  );
}
