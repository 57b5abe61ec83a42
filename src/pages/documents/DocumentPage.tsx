import { ExternalLink, FileSpreadsheet, Share } from 'lucide-react';
import type { ReactNode } from 'react';
import {
  PDF_ADVICE,
  useDocumentLink,
  useOpenDocument,
  useShareLink,
  useShareStatementCsv,
} from '../../hooks/trips/use-document';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { useToast } from '../../hooks/interaction/use-toast';
import { useTrip } from '../../hooks/trips/use-trips';
import type { DocumentLink, DocumentRequest } from '../../lib/contract/document';
import { formatDateTime, formatZonedDateTime } from '../../lib/display/time';
import { Button } from '../../ui/Button';
import { Cell, Fact, Group } from '../../ui/Group';
import { LoadFailure } from '../../ui/LoadFailure';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Loading } from '../../ui/Spinner';
import { Lead, Note, Stack } from '../../ui/Text';
import { VehicleHeading } from '../../ui/VehicleHeading';
import styles from './DocumentPage.module.css';

interface LinkProps {
  title: string;
  link: DocumentLink;
  children?: ReactNode;
}

function LinkActions({ title, link, children }: LinkProps): ReactNode {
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
      <Stack>
        <Button look="filled" icon={ExternalLink} onClick={() => opening.mutate(url)}>
          Open to print or save
        </Button>
        {PDF_ADVICE && <Note centred>{PDF_ADVICE}</Note>}
        <Button look="tinted" icon={Share} onClick={share}>
          Share link
        </Button>
        {children}
      </Stack>
      {(sharing.error ?? opening.error) && (
        <Notice tone="problem" title="That did not work here">
          Select the link below and copy it.
        </Notice>
      )}
      <Group
        title="Link"
        note={`Anyone who has this link can open it until ${formatZonedDateTime(Date.parse(expiresAt))}. Signing out everywhere or changing your e-mail address closes it sooner.`}
      >
        <Cell>
          <p className={styles.link} translate="no">
            {url}
          </p>
        </Cell>
      </Group>
    </>
  );
}

/** Which trip the document is of, so that the wrong one is not sent. */
function Subject({ id }: { id: string }): ReactNode {
  const { session } = useTrip(id);
  return (
    session && (
      <Group>
        <Cell>
          <VehicleHeading look="row" type={session.vehicleType} of={session} />
        </Cell>
        <Fact label="From">
          {formatDateTime(Date.parse(session.startedAt ?? session.requestedAt))}
        </Fact>
      </Group>
    )
  );
}

interface Props {
  title: string;
  lead: string;
  request: DocumentRequest;
  children?: ReactNode;
}

function DocumentPage({ title, lead, request, children }: Props): ReactNode {
  const { link, error, retry } = useDocumentLink(request);
  return (
    <Screen title={title} onBack={useNavigation().back}>
      <Lead>{lead}</Lead>
      {'sessionId' in request && <Subject id={request.sessionId} />}
      {!link && !error && <Loading>Making its link…</Loading>}
      {error && <LoadFailure what="Its link" error={error} onRetry={retry} />}
      {link ? (
        <LinkActions title={title} link={link}>
          {children}
        </LinkActions>
      ) : (
        error && children
      )}
    </Screen>
  );
}

export function CertificatePage({ id }: { id: string }): ReactNode {
  return (
    <DocumentPage
      title="Certificate"
      lead="For a track, a border post or anyone else who asks. It shows your name, the vehicle, the sum insured, and the state of this cover at the moment that it is opened. If you renew later, share a new link."
      request={{ kind: 'certificate', sessionId: id }}
    />
  );
}

export function ReceiptCopyPage({ id }: { id: string }): ReactNode {
  return (
    <DocumentPage
      title="Receipt to print"
      lead="This trip, how its amount adds up and what was paid, as a page to print or save as PDF. It shows your name, the vehicle and the sum insured, but not your card or any reason that the insurer gave."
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
      lead={`Your name, and every trip that began in ${year} until now, with its vehicle and what it cost, as a page to print or save as PDF, or as a file for a spreadsheet. Its link shows no card and no later trip.`}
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
