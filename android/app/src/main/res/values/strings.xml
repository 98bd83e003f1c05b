<resources>
    <string name="app_name">VoiceRecorderPins</string>
</resources>
