import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { Row, Tappable } from '@components/ui';
import { directionProps } from '@device/direction';
import { useDirection } from '@hooks/useDirection';
import { useFormats } from '@hooks/useFormats';
import { colors, fonts, radius, size } from '@theme';
import { exponentOf } from '#rules/money/currencies.js';
import { leftToRight } from '#rules/text.js';

const VALUE_ROOM = 22;
const PLOT_HEIGHT = 100;
const HEIGHT = VALUE_ROOM + PLOT_HEIGHT + 26;
const BAR_WIDTH = 26;
const LABEL = { fontSize: 11, textAnchor: 'middle' };
const STEPS = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
];

/** Short enough to sit above a bar: 160, 1.6k, 160k. */
function roughly(amountMinor, currency) {
  const units = amountMinor / 10 ** exponentOf(currency);
  const [step, suffix] = STEPS.find(([from]) => Math.abs(units) >= from) ?? [1, ''];
  const scaled = units / step;
  return leftToRight(`${Number(scaled.toFixed(Math.abs(scaled) < 100 ? 1 : 0))}${suffix}`);
}

/** Each month is wide enough for a thumb, so on a phone the year scrolls, and opens at its latest month. */
export function EarningsChart({ year, currency, chosenMonth, onMonthChange }) {
  const formats = useFormats();
  const mirrored = useDirection() === 'rtl';
  const scroller = useRef(null);
  const [room, setRoom] = useState(0);
  const column = Math.max(size.touch, room / year.length);
  const width = column * year.length;

  // Refunds can take a month below zero, so the baseline is not always at the bottom.
  const highest = Math.max(1, ...year.map(month => month.net_minor));
  const lowest = Math.min(0, ...year.map(month => month.net_minor));
  const yOf = net => VALUE_ROOM + ((highest - net) / (highest - lowest)) * PLOT_HEIGHT;

  function renderMonth({ month, net_minor: net }, index) {
    const x = ((mirrored ? year.length - 1 - index : index) + 0.5) * column;
    const height = Math.max(2, Math.abs(yOf(net) - yOf(0)));
    const top = net > 0 ? yOf(0) - height : yOf(0);
    const current = month === (chosenMonth ?? year.at(-1).month);
    const fill = current ? colors.teal : colors.tealLight;
    return (
      <G key={month}>
        {net !== 0 && (
          <>
            <Rect
              x={x - BAR_WIDTH / 2}
              y={top}
              width={BAR_WIDTH}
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
          y={HEIGHT - 8}
          fill={current ? colors.tealDeep : colors.secondary}
          fontFamily={current ? fonts.bold : fonts.regular}
        >
          {formats.on(month, 'MMM')}
        </SvgText>
      </G>
    );
  }

  const renderTarget = ({ month, net_minor: net }) => (
    <Tappable
      key={month}
      label={`${formats.on(month, 'MMMM YYYY')}: ${formats.money(net, currency)}`}
      aria-pressed={month === chosenMonth}
      onPress={() => onMonthChange(month === chosenMonth ? undefined : month)}
      style={[styles.target, month === chosenMonth && styles.chosen]}
    />
  );

  const showLatest = () => scroller.current?.scrollTo({ x: mirrored ? 0 : width, animated: false });

  // Platforms disagree on scroll offsets from right to left, so the scroller runs left to right and we mirror.
  return (
    <View {...directionProps('ltr')} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        key={String(mirrored)}
        ref={scroller}
        onLayout={showLatest}
        onContentSizeChange={showLatest}
      >
        <Svg aria-hidden width={width} height={HEIGHT}>
          <Line x1={0} x2={width} y1={yOf(0)} y2={yOf(0)} stroke={colors.tintBorder} />
          {year.map(renderMonth)}
        </Svg>
        <Row gap="none" style={[StyleSheet.absoluteFill, mirrored && styles.mirrored]}>
          {year.map(renderTarget)}
        </Row>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { flexDirection: 'row-reverse' },
  target: { flex: 1, height: HEIGHT, borderRadius: radius.md },
  chosen: { borderWidth: 1, borderColor: colors.teal },
});
