import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet } from 'react-native';
import { useDirection } from '@hooks/useDirection';
import { colors } from '@theme';

const POINTS_SIDEWAYS = /-(left|right)$|^(send|logout|login)$/;

/** Name an arrow as it points in English; it mirrors in Arabic. */
export function Icon({ name, size = 22, color = colors.teal }) {
  const mirrored = useDirection() === 'rtl' && POINTS_SIDEWAYS.test(name);
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={color}
      aria-hidden
      style={mirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
