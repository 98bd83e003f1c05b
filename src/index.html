<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
    <meta name="color-scheme" content="only light">
    <meta name="theme-color" content="#FFFFFF">
    <title>Voice Recorder Pins</title>
    <link rel="icon" href="data:,">
    <% const fonts = {
      'Roboto-Regular': require('@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf'),
      'Roboto-Medium': require('@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf'),
      'RobotoMono-Regular': require('@expo-google-fonts/roboto-mono/400Regular/RobotoMono_400Regular.ttf'),
      'MaterialIcons-Regular': require('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf')
    } %>
    <style>
      <% for (const [family, url] of Object.entries(fonts)) { %>
      @font-face { font-family: "<%= family %>"; src: url("<%= url %>"); font-weight: <%= family.endsWith('Medium') ? 500 : 400 %>; }
      <% } %>
      html, body, #root { height: 100%; margin: 0; overflow: hidden; overscroll-behavior: none; }
      #root { display: flex; }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
