// Imported for their side effects, which must precede all app code. Hermes has no
// crypto.getRandomValues for uuid, and Expo installs its globals and its asset resolver.
import 'react-native-get-random-values';
import 'expo';
