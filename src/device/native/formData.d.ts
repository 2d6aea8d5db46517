/** React Native streams a local file that is appended by its URI. The DOM types lack this form. */
interface FormData {
  append(name: string, file: {uri: string; name: string; type: string}): void;
}
