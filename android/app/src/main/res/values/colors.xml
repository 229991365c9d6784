<resources>
    <color name="bootsplash_background">#1A2151</color>
    <!-- `page` and `accentText` of src/theme/colors.ts. -->
    <color name="page">#F8F9FC</color>
    <color name="accent_text">#4A6B12</color>
</resources>
