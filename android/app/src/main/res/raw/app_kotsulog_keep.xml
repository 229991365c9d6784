<!-- Only JavaScript names this drawable, so resource shrinking would remove it. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
