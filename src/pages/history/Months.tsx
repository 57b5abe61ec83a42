import { Fragment, memo, useCallback, type CSSProperties, type ReactNode } from 'react';
import { useHome } from '../../hooks/cover/use-cover';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import type { HistorySummary } from '../../lib/contract/history';
import type { Session } from '../../lib/contract/session';
import { costText, monthName, tripsByMonth } from '../../lib/display/history';
import { Fact, Group, LinkRow, Run } from '../../ui/Group';
import { TripRow } from '../shared/TripRow';

const ROW_HEIGHT_REM = 6;
/** In each frame the browser asks what has come near: of runs this long, and not of every row. */
const RUN_ROWS = 8;

const runsOf = (trips: Session[]): Session[][] =>
  Array.from({ length: Math.ceil(trips.length / RUN_ROWS) }, (_, index) =>
    trips.slice(index * RUN_ROWS, (index + 1) * RUN_ROWS),
  );

/** Spares the browser laying out years of trips that are off screen. */
function drawnWhenNear(rows: number): CSSProperties {
  return {
    contentVisibility: 'auto',
    containIntrinsicBlockSize: `auto ${rows * ROW_HEIGHT_REM}rem`,
  };
}

interface MonthProps {
  month: string;
  cost: string;
  trips: Session[];
  onOpen: (id: string) => void;
}

/** Another page of trips redraws only the months that it adds to. */
const Month = memo(
  function Month({ month, cost, trips, onOpen }: MonthProps): ReactNode {
    return (
      <div style={drawnWhenNear(trips.length)}>
        <Group title={monthName(month)}>
          <Fact label="Month’s total">{cost}</Fact>
          {runsOf(trips).map((run, index) => (
            <Run key={index} style={index > 0 ? drawnWhenNear(run.length) : undefined}>
              {run.map((trip) => (
                <TripRow key={trip.id} session={trip} onOpen={onOpen} />
              ))}
            </Run>
          ))}
        </Group>
      </div>
    );
  },
  (before, now) =>
    before.month === now.month &&
    before.cost === now.cost &&
    before.onOpen === now.onOpen &&
    before.trips.length === now.trips.length &&
    before.trips.every((trip, index) => trip === now.trips[index]),
);

interface Props {
  trips: Session[];
  /** Undefined until they have arrived. */
  costs: HistorySummary['months'] | undefined;
  filtered: boolean;
}

export function Months({ trips, costs, filtered }: Props): ReactNode {
  const { open } = useNavigation();
  // The same function for as long as the screen lives, so that thousands of rows are drawn once.
  const openReceipt = useCallback((id: string) => open('receipt', id), [open]);
  const months = tripsByMonth(trips, useHome().insurer.timeZone);
  const costOf = (period: string): string => (costs ? costText(costs, period) : '…');

  return months.map(([month, ofMonth], index) => {
    const year = month.slice(0, 4);
    const opensYear = !months[index - 1]?.[0].startsWith(year);
    return (
      <Fragment key={month}>
        {opensYear && (
          <Group>
            <Fact label={`Total for ${year}`} strong>
              {costOf(year)}
            </Fact>
            <LinkRow onClick={() => open('statement', year)}>
              {`Statement for ${year}${filtered ? ', all vehicles' : ''}`}
            </LinkRow>
          </Group>
        )}
        <Month month={month} cost={costOf(month)} trips={ofMonth} onOpen={openReceipt} />
      </Fragment>
    );
  });
}
