import type { ReactNode } from 'react';
import { usePhoto, useTerms } from '../../hooks/requests/use-queries';
import type { Session } from '../../lib/contract/session';
import { Button } from '../../ui/Button';
import { Disclosure } from '../../ui/Disclosure';
import { Cell, Group } from '../../ui/Group';
import { Photo } from '../../ui/Photo';
import { Loading, Spinner } from '../../ui/Spinner';
import { TermsList } from '../../ui/TermsList';
import { Note } from '../../ui/Text';
import styles from './Receipt.module.css';

function TripPhoto({ view, url }: { view: string; url: string }): ReactNode {
  const { data, isFetching, refetch } = usePhoto(url);
  return (
    <figure className={styles.photo}>
      <div>
        {data && <Photo jpeg={data} alt={`${view} view at the start`} />}
        {!data && isFetching && <Spinner />}
        {!data && !isFetching && <Button onClick={() => void refetch()}>Load photo</Button>}
      </div>
      <figcaption>{view}</figcaption>
    </figure>
  );
}

export function TripPhotos({ session }: { session: Session }): ReactNode {
  const { photoFrontUrl, photoRearUrl } = session;
  if (!photoFrontUrl || !photoRearUrl) return null;
  return (
    <Group title="Photos">
      <div className={styles.photos}>
        <TripPhoto view="Front" url={photoFrontUrl} />
        <TripPhoto view="Rear" url={photoRearUrl} />
      </div>
    </Group>
  );
}

export function TripTerms({ version }: { version: string }): ReactNode {
  const { data, isPending, error, refetch } = useTerms(version);
  return (
    <Group
      title="Terms of this trip"
      note={
        <>
          Version <bdi>{version}</bdi>
        </>
      }
    >
      {isPending && <Loading>Loading the terms…</Loading>}
      {error && (
        <Cell>
          <Note>The terms could not be loaded.</Note>
          <Button onClick={() => void refetch()}>Load the terms</Button>
        </Cell>
      )}
      {data && (
        <>
          <TermsList {...data} />
          <Disclosure label="Read the full terms">{data.text}</Disclosure>
        </>
      )}
    </Group>
  );
}
