import { useFormik } from 'formik';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { FormDialog } from '../../components/Discard';
import { Notice } from '../../components/Notice';
import { SkeletonRows } from '../../components/Skeleton';
import {
  gapOf,
  type FixErrors,
  type Gap,
  type ListedCause,
} from '../../core/checks';
import { formatQuantity } from '../../core/format';
import { useAction } from '../../hooks/useAction';
import { useBooks } from '../../hooks/useBooks';
import { useStores } from '../../hooks/useStores';
import { checkText } from '../../i18n/checksText';
import type { TradeCheck } from '../../models/checks';
import type { Fix } from '../../models/fixes';
import type { Tried } from '../../stores/checks';
import { Text } from '../../styles';
import { Effects } from './Effects';
import { asksAnything, FixFields, startingValues } from './FixFields';
import { Recorded } from './Recorded';
import { Panel } from './Suggestion';
import { useFix } from './useFix';

interface FixDialogProps {
  check: TradeCheck;
  cause: ListedCause;
  onBack: () => void;
  onDone: () => void;
}

/** Asks what a cause needs, shows what it would change, and only then saves it. */
function FixForm({
  check,
  cause,
  gap,
  onBack,
  onDone,
}: FixDialogProps & { gap: Gap }) {
  const { t } = useTranslation();
  const { checks } = useStores();
  const { perform } = useAction();
  const { save, busy } = useFix();
  const hasFields = asksAnything(cause);
  const [errors, setErrors] = useState<FixErrors>({});
  const [shown, setShown] = useState<{ fix: Fix; tried: Tried }>();
  const [initialValues] = useState(() => startingValues(cause, gap));

  const form = useFormik({
    initialValues,
    onSubmit: async values => {
      const fix = { ...values, cause };
      const tried = await perform(() => checks.preview(check, fix));
      if (tried?.status === 'invalid') {
        setErrors(tried.errors);
      } else if (tried && tried.status !== 'failed') {
        Keyboard.dismiss();
        setShown({ fix, tried });
      }
    },
  });
  const { submitForm } = form;
  useEffect(() => {
    if (!hasFields) {
      void submitForm();
    }
  }, [hasFields, submitForm]);
  const { fix, tried } = shown ?? {};
  const isAsking = hasFields && !shown;

  const footer = isAsking ? (
    <Button
      label={t('checks.form.preview')}
      busy={form.isSubmitting}
      onPress={form.submitForm}
    />
  ) : (
    <View className='flex-row flex-wrap gap-2'>
      <Button
        className='grow'
        label={t('checks.form.save')}
        disabled={tried?.status !== 'clears'}
        busy={busy}
        onPress={async () =>
          fix && (await save(() => checks.fix(check, fix))) && onDone()
        }
      />
      <Button
        kind='secondary'
        className='grow'
        label={t(hasFields ? 'checks.form.change' : 'checks.somethingElse')}
        onPress={hasFields ? () => setShown(undefined) : onBack}
      />
    </View>
  );

  return (
    <FormDialog
      title={t(`checks.cause.${cause}`)}
      isDirty={form.dirty}
      onClose={onBack}
      footer={footer}>
      <Text>{checkText(check).detail}</Text>
      {gap.quantity.eq(check.quantity) ? null : (
        <Text tone='muted'>
          {t('checks.form.fills', {
            coins: `${formatQuantity(gap.quantity)} ${check.symbol}`,
          })}
        </Text>
      )}
      {isAsking ? (
        <FixFields
          cause={cause}
          gap={gap}
          values={form.values}
          errors={errors}
          onChange={changed => {
            void form.setValues(values => ({ ...values, ...changed }));
            const edited = Object.keys(changed).map(name => [name, undefined]);
            setErrors({ ...errors, ...Object.fromEntries(edited) });
          }}
        />
      ) : tried?.status === 'clears' ? (
        <Panel>
          <Recorded trades={tried.change.put?.trades} />
          <Effects {...tried.effects} />
        </Panel>
      ) : tried?.status === 'refused' ? (
        <Notice
          kind='error'
          title={t('checks.refused')}
          text={t(`checks.refusal.${tried.refusal}`)}
        />
      ) : (
        <SkeletonRows count={2} />
      )}
    </FormDialog>
  );
}

export function FixDialog(props: FixDialogProps) {
  const { t } = useTranslation();
  const { check, cause, onBack } = props;
  const book = useBooks([check.coinId])?.get(check.coinId);
  const gap = useMemo(() => book && gapOf(book, check.id), [book, check.id]);
  return gap ? (
    <FixForm {...props} gap={gap} />
  ) : (
    <Dialog title={t(`checks.cause.${cause}`)} onClose={onBack}>
      <SkeletonRows count={2} />
    </Dialog>
  );
}
