import { isNative } from './host';

export function switchFeedback(kind: 'on' | 'off' | 'refused'): void {
  if (!isNative) return;
  void import('@capacitor/haptics').then(({ Haptics, ImpactStyle, NotificationType }) =>
    kind === 'off'
      ? Haptics.impact({ style: ImpactStyle.Medium })
      : Haptics.notification({
          type: kind === 'on' ? NotificationType.Success : NotificationType.Error,
        }),
  );
}
