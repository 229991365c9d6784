<resources>
    <color name="bootsplash_background">#1a2151</color>
</resources>
