@font-face {
  font-family: 'Poppins-Regular';
  src: url('@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf');
}
@font-face {
  font-family: 'Poppins-Medium';
  src: url('@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf');
}
@font-face {
  font-family: 'Poppins-SemiBold';
  src: url('@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf');
}
@font-face {
  font-family: 'Poppins-Bold';
  src: url('@expo-google-fonts/poppins/700Bold/Poppins_700Bold.ttf');
}
