import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { Fact, Hint, Row, Stack, Tappable } from '@components/ui';
import { useDirection } from '@hooks/useDirection';
import { useFormats } from '@hooks/useFormats';
import { colors, fonts, radius } from '@theme';
import { exponentOf } from '#rules/money/currencies.js';
import { leftToRight } from '#rules/text.js';

const MONTHS = 12;
const VALUE_ROOM = 18;
const PLOT_HEIGHT = 110;
const HEIGHT = VALUE_ROOM + PLOT_HEIGHT + 22;
const LABEL = { fontSize: 10, textAnchor: 'middle' };
const STEPS = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
];

/** Short enough to sit above a bar: 160, 1.6k, 16k. */
function roughly(amountMinor, currency) {
  const units = amountMinor / 10 ** exponentOf(currency);
  const [step, suffix] = STEPS.find(([from]) => Math.abs(units) >= from) ?? [1, ''];
  const scaled = units / step;
  return leftToRight(`${Number(scaled.toFixed(Math.abs(scaled) < 10 ? 1 : 0))}${suffix}`);
}

function yearUpTo(lastMonth, earnings) {
  return Array.from({ length: MONTHS }, (_, index) => {
    const month = moment
      .utc(lastMonth)
      .subtract(MONTHS - 1 - index, 'months')
      .format('YYYY-MM');
    return { month, net: earnings.find(item => item.month === month)?.net_minor ?? 0 };
  });
}

export function EarningsChart({ earnings, currency, thisMonth, chosenMonth, onMonthChange }) {
  const { t } = useTranslation('finances');
  const formats = useFormats();
  const mirrored = useDirection() === 'rtl';
  const [width, setWidth] = useState(0);
  const year = yearUpTo(thisMonth, earnings);

  // Refunds can take a month below zero, so the baseline is not always at the bottom.
  const highest = Math.max(1, ...year.map(({ net }) => net));
  const lowest = Math.min(0, ...year.map(({ net }) => net));
  const yOf = net => VALUE_ROOM + ((highest - net) / (highest - lowest)) * PLOT_HEIGHT;
  const column = width / MONTHS;
  const barWidth = Math.min(column * 0.62, 28);

  function renderMonth({ month, net }, index) {
    const x = ((mirrored ? MONTHS - 1 - index : index) + 0.5) * column;
    const height = Math.max(2, Math.abs(yOf(net) - yOf(0)));
    const top = net > 0 ? yOf(0) - height : yOf(0);
    const current = month === (chosenMonth ?? thisMonth);
    const fill = current ? colors.teal : colors.tealLight;
    return (
      <G key={month}>
        {net !== 0 && (
          <>
            <Rect
              x={x - barWidth / 2}
              y={top}
              width={barWidth}
              height={height}
              rx={5}
              fill={net < 0 ? colors.danger : fill}
            />
            <SvgText {...LABEL} x={x} y={top - 5} fill={colors.ink} fontFamily={fonts.semibold}>
              {roughly(net, currency)}
            </SvgText>
          </>
        )}
        <SvgText
          {...LABEL}
          x={x}
          y={HEIGHT - 5}
          fill={current ? colors.tealDeep : colors.secondary}
          fontFamily={current ? fonts.bold : fonts.regular}
        >
          {/* Arabic month names have no short form. */}
          {formats.on(month, mirrored ? 'M' : 'MMM')}
        </SvgText>
      </G>
    );
  }

  const renderTarget = ({ month, net }) => (
    <Tappable
      key={month}
      label={`${formats.on(month, 'MMMM YYYY')}: ${formats.money(net, currency)}`}
      aria-pressed={month === chosenMonth}
      onPress={() => onMonthChange(month === chosenMonth ? undefined : month)}
      style={[styles.target, month === chosenMonth && styles.chosen]}
    />
  );

  const total = year.reduce((sum, { net }) => sum + net, 0);
  return (
    <Stack gap="sm">
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg aria-hidden width="100%" height={HEIGHT}>
          <Line x1={0} x2={width} y1={yOf(0)} y2={yOf(0)} stroke={colors.tintBorder} />
          {width > 0 && year.map(renderMonth)}
        </Svg>
        <Row gap="none" style={StyleSheet.absoluteFill}>
          {year.map(renderTarget)}
        </Row>
      </View>
      <Fact label={t('earnings.thisMonth')} value={formats.money(year.at(-1).net, currency)} />
      <Fact label={t('earnings.year')} value={formats.money(total, currency)} />
      <Hint>{t('earnings.net')}</Hint>
    </Stack>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, minWidth: 0, height: HEIGHT, borderRadius: radius.md },
  chosen: { borderWidth: 1, borderColor: colors.teal },
});
