import { useRef } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import Svg, { Circle, G } from "react-native-svg";
import { useColors } from "@/hooks/use-colors";
import { AppText } from "../AppText";
import { Touchable } from "../Touchable";
import { divideCircle, findArcIndex } from "./donut-geometry";

const SIZE = 136;
const THICKNESS = 26;
const CENTER = SIZE / 2;
const RADIUS = CENTER - THICKNESS / 2 - 1;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_GAP = 2;

interface DonutChartProps {
  segments: { value: number; color: string }[];
  centerText: string;
  accessibilityLabel: string;
  onPressSegment: (index: number) => void;
}

export function DonutChart({
  segments,
  centerText,
  accessibilityLabel,
  onPressSegment,
}: DonutChartProps) {
  const colors = useColors();
  const arcs = divideCircle(segments.map(({ value }) => value));
  const gap = segments.length > 1 ? SEGMENT_GAP : 0;
  const pressedIndexRef = useRef(-1);

  function recordPressedSegment({ nativeEvent }: GestureResponderEvent) {
    const [x, y] = [nativeEvent.locationX - CENTER, nativeEvent.locationY - CENTER];
    const isOnRing = Math.abs(Math.hypot(x, y) - RADIUS) <= THICKNESS;
    pressedIndexRef.current = isOnRing ? findArcIndex(arcs, x, y) : -1;
  }

  return (
    <Touchable
      role="img"
      aria-label={accessibilityLabel}
      onPressIn={recordPressedSegment}
      onPress={() => pressedIndexRef.current >= 0 && onPressSegment(pressedIndexRef.current)}
    >
      <View style={styles.chart}>
        <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
          {/* The track separates the darkest wines from a dark card. */}
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={colors.chartTrack}
            strokeWidth={THICKNESS + 2}
          />
          <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
            {arcs.map(({ startAngle, endAngle }, index) => (
              <Circle
                key={index}
                cx={CENTER}
                cy={CENTER}
                r={RADIUS}
                fill="none"
                stroke={segments[index]?.color}
                strokeWidth={THICKNESS}
                strokeDasharray={[
                  Math.max(1, (endAngle - startAngle) * RADIUS - gap),
                  CIRCUMFERENCE,
                ]}
                strokeDashoffset={-startAngle * RADIUS}
              />
            ))}
          </G>
        </Svg>
        <AppText
          variant={centerText.length > 4 ? "titleMedium" : "headlineMedium"}
          allowFontScaling={false}
        >
          {centerText}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A touch location is relative to the touched view, so the contents must not take touches.
  chart: {
    pointerEvents: "none",
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
