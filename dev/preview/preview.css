/* A text field draws its own focus border, as it does on the phone. */
input,
textarea {
  outline: none;
}
