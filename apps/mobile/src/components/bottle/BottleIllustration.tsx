import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { ClipPath, Defs, G, Path, Rect, Text as SvgText } from "react-native-svg";
import { useColors } from "@/hooks/use-colors";
import type { Bottle, Identity } from "@/lib/domain/bottle";
import { getTypeOrDefault } from "@/lib/domain/bottle-types";
import type { Photo } from "@/lib/domain/photo";
import { fixedColors } from "@/lib/theme/colors";
import { fontFamilies } from "@/lib/theme/typography";
import { BASE_Y, getBottleArtwork, getLiquidTopY, VIEW_BOX } from "./bottle-artwork";
import { StoredPhoto } from "./StoredPhoto";

export type IllustratedBottle = Pick<Identity, "kind" | "type" | "producer"> &
  Partial<Pick<Bottle, "status" | "fillPercent">>;

interface BottleIllustrationProps {
  bottle: IllustratedBottle;
  /** Covers the drawn label. */
  labelPhoto?: Photo;
  height: number;
}

const CENTER_X = VIEW_BOX.width / 2;

export function BottleIllustration({ bottle, labelPhoto, height }: BottleIllustrationProps) {
  const colors = useColors();
  const clipId = `glass${useId().replace(/\W/g, "")}`;
  const { shape, liquidColor, capsuleColor } = getBottleArtwork(getTypeOrDefault(bottle));
  const { label } = shape;
  const liquidTopY = getLiquidTopY(shape, bottle);
  const scale = height / VIEW_BOX.height;
  const labelCenterY = label.y + label.height / 2;
  const [initial = ""] = bottle.producer.toUpperCase();
  return (
    <View aria-hidden>
      <Svg
        width={VIEW_BOX.width * scale}
        height={height}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Defs>
          <ClipPath id={clipId}>
            <Path d={shape.bodyPath} />
          </ClipPath>
        </Defs>
        <Path d={shape.bodyPath} fill={colors.glass} stroke={colors.glassEdge} strokeWidth={1} />
        <G clipPath={`url(#${clipId})`}>
          <Rect
            y={liquidTopY}
            width={VIEW_BOX.width}
            height={BASE_Y - liquidTopY}
            fill={liquidColor}
          />
          <Rect x={14} y={60} width={3.5} height={110} rx={1.75} fill="white" opacity={0.24} />
          <Rect x={42} width={18} height={BASE_Y} fill="black" opacity={0.09} />
        </G>
        <Path d={shape.capsulePath} fill={capsuleColor} />
        <Rect {...label} rx={1.5} fill={fixedColors.labelPaper} />
        <SvgText
          x={CENTER_X}
          y={labelCenterY + 3}
          textAnchor="middle"
          fontFamily={fontFamilies.serif}
          fontSize={19}
          fill={fixedColors.labelInk}
        >
          {initial}
        </SvgText>
        <Rect x={CENTER_X - 10} y={labelCenterY + 9} width={20} height={1.8} fill={capsuleColor} />
      </Svg>
      {labelPhoto && (
        <View
          style={[
            styles.photoLabel,
            {
              left: label.x * scale,
              top: label.y * scale,
              width: label.width * scale,
              height: label.height * scale,
            },
          ]}
        >
          <StoredPhoto photo={labelPhoto} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photoLabel: {
    position: "absolute",
    borderRadius: 2,
    overflow: "hidden",
    backgroundColor: fixedColors.labelPaper,
  },
});
