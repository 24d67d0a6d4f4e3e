/** Screens draw their own header. */
export const stackOptions = { headerShown: false, cardStyle: { flex: 1 } };
