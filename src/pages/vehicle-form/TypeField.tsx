import type { ComponentProps, ReactNode } from 'react';
import { VEHICLE_TYPE_NAMES } from '../../lib/display/words';
import { VEHICLE_TYPES } from '../../lib/domain/vehicle';
import { VehicleDrawing } from '../../ui/VehicleDrawing';
import styles from './VehicleForm.module.css';

export function TypeField(input: ComponentProps<'input'>): ReactNode {
  return (
    <div className={styles.types} role="radiogroup" aria-label="Type">
      {VEHICLE_TYPES.map((type) => (
        <label key={type} className={styles.type}>
          <input type="radio" value={type} {...input} />
          <VehicleDrawing type={type} />
          <span>{VEHICLE_TYPE_NAMES[type]}</span>
        </label>
      ))}
    </div>
  );
}
