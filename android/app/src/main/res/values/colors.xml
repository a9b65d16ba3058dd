<resources>
  <color name="splashscreen_background">#F5F6F8</color>
  <color name="iconBackground">#26282B</color>
  <color name="colorPrimary">#023c69</color>
</resources>