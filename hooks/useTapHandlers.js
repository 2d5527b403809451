/** Props that make a Pressable answer a tap. The web twin answers sooner than a click would. */
export const useTapHandlers = (onTap) => ({ onPress: onTap });
