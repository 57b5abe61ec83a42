import { Check, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { Cell } from './Group';
import styles from './TermsList.module.css';

interface Props {
  covered: string[];
  notCovered: string[];
}

/** What the terms cover and what they do not, as rows of a group. */
export function TermsList({ covered, notCovered }: Props): ReactNode {
  const lists = [
    { title: 'Included', items: covered, Icon: Check },
    { title: 'Not included', items: notCovered, Icon: X },
  ];
  return lists
    .filter(({ items }) => items.length > 0)
    .map(({ title, items, Icon }) => (
      <Cell key={title}>
        <h3 className={styles.title}>{title}</h3>
        <ul className={styles.list}>
          {items.map((item, index) => (
            <li key={index}>
              <Icon />
              <bdi>{item}</bdi>
            </li>
          ))}
        </ul>
      </Cell>
    ));
}
