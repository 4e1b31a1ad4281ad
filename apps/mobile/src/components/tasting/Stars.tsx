import { StyleSheet, View } from "react-native";
import { Icon } from "../Icon";

export const STAR_NUMBERS = [1, 2, 3, 4, 5];

interface StarProps {
  starNumber: number;
  rating: number;
  size: number;
}

export function Star({ starNumber, rating, size }: StarProps) {
  if (rating >= starNumber) return <Icon name="star" size={size} color="rating" />;
  if (rating > starNumber - 1) return <Icon name="star-half-full" size={size} color="rating" />;
  return <Icon name="star-outline" size={size} color="outline" />;
}

/** Decorative: the row around it states the rating in its label. */
export function Stars({ rating }: { rating: number }) {
  return (
    <View style={styles.stars}>
      {STAR_NUMBERS.map((starNumber) => (
        <Star key={starNumber} starNumber={starNumber} rating={rating} size={17} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: "row", marginLeft: -1 } });
