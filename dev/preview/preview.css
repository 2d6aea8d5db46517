/* Phones draw no focus ring inside a text input; the app draws its own around the field. */
#root input,
#root textarea,
[aria-modal] input {
  outline: none;
}

/* Stand-ins for the system's alert and date wheel. */
dialog,
input[type='datetime-local'] {
  color-scheme: light dark;
  font: 15px/20px IBMPlexSans-Regular;
}

input[type='datetime-local'] {
  margin: 16px 0;
  padding: 12px;
  border: 1px solid #8795a3;
  border-radius: 10px;
  background: none;
}

dialog {
  width: 250px;
  padding: 20px 20px 8px;
  border: 0;
  border-radius: 20px;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

dialog h2 {
  margin: 0;
  font: 17px/22px IBMPlexSans-SemiBold;
}

dialog form {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
}

dialog button {
  min-height: 44px;
  padding: 0 10px;
  border: 0;
  background: none;
  color: light-dark(#0a6b8a, #5cc2e0);
  font: 15px IBMPlexSans-SemiBold;
}
