/* A text field draws its own focus border, as it does on the phone. */
input,
textarea {
  outline: none;
}

/* Yoga's defaults for a Text, which react-native-web sets only on a View. */
:where([dir="auto"]:not(input, textarea)) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}
