<resources>
    <color name="page">#0B0F24</color>
    <color name="accent_text">#C3E27F</color>
</resources>
