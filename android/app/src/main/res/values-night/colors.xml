<resources>
  <color name="splashscreen_background">#18191B</color>
</resources>