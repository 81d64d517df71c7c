<resources>
  <string name="app_name">Roostline</string>
</resources>