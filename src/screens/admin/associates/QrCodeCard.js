import {useTranslation} from 'react-i18next';
import {useLatestAssociate, useRevokeQrCode} from '@api/associates';
import {Button} from '@components/buttons/Button';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {IconChip} from '@components/display/IconChip';
import {useConfirmedAction} from '@hooks/useConfirmedAction';
import {useFormatters} from '@hooks/useFormatters';
import {useToast} from '@providers/ToastProvider';

export function QrCodeCard({associate}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const showToast = useToast();
  const runConfirmedAction = useConfirmedAction();
  const revokeQrCode = useRevokeQrCode();
  const {id, displayName, qrTokenIssuedAt} = useLatestAssociate(associate);

  function confirmRevocation() {
    runConfirmedAction(
      {
        icon: 'qrcode-remove',
        title: t('associates.qr.revokeTitle', {name: displayName}),
        message: t('associates.qr.revokeMessage'),
        confirmLabel: t('associates.qr.revokeConfirm'),
        isDestructive: true,
      },
      async () => {
        await revokeQrCode.mutateAsync(id);
        showToast(t('associates.qr.revoked'));
      },
    );
  }

  return (
    <Card hasRows>
      <ListRow
        leading={<IconChip icon="qrcode" />}
        title={t('associates.qr.title')}
        subtitle={t('associates.qr.issued', {
          date: formatDate(qrTokenIssuedAt),
        })}
        trailing={
          <Button
            size="small"
            variant="dangerOutline"
            label={t('associates.qr.revoke')}
            isLoading={revokeQrCode.isPending}
            onPress={confirmRevocation}
          />
        }
      />
    </Card>
  );
}
