<resources>
  <color name="background">#081041</color>
  <color name="accent">#FED428</color>
</resources>
