<resources>
    <string name="app_name">Voice Recorder Pins</string>
</resources>
