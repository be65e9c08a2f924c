import { AppText } from '@/components/AppText';
import { TextButton } from '@/components/TextButton';
import { TextField } from '@/components/TextField';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useTranslate } from '@/hooks/useTranslate';
import type { PricedRunKind } from '@/stores/historyStore';
import { MAX_PRICE, parsePrice, type PriceErrorCode } from '@shared/domain/input/price';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const EXAMPLE_PRICE = 4.5;

interface PriceFieldProps {
  kind: PricedRunKind;
  price: number | null;
  onSaved(): void;
}

export function PriceField({ kind, price, onSaved }: PriceFieldProps): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const { history } = useServices();
  const [text, setText] = useState(price === null ? '' : formatters.formatNumber(price));
  const [errorCode, setErrorCode] = useState<PriceErrorCode | null>(null);
  const example = formatters.formatCurrency(EXAMPLE_PRICE);

  const savePrice = (): boolean => {
    const result = parsePrice(text, formatters.decimalSeparator, formatters.currencySymbol);
    setErrorCode(result.isValid ? null : result.error);
    if (result.isValid) {
      history.setHeatingPrice(kind, result.value);
    }
    return result.isValid;
  };
  const submitPrice = (): void => {
    if (savePrice()) {
      onSaved();
    }
  };

  return (
    <View style={styles.container}>
      <AppText variant="secondaryStrong">{t('history:price.label')}</AppText>
      <TextField
        autoFocus
        appearance="outlined"
        label={t('history:price.label')}
        placeholder={example}
        inputMode="decimal"
        value={text}
        error={
          errorCode
            ? t(`history:price.${errorCode}`, { example, maximum: formatters.formatCurrency(MAX_PRICE) })
            : undefined
        }
        accessory={<TextButton title={t('actions.save')} onPress={submitPrice} />}
        onChangeText={setText}
        onSubmitEditing={submitPrice}
        onBlur={savePrice}
      />
      <AppText variant="caption">{t('history:price.help')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
