<resources>
    <string name="app_name">Instep</string>
    <string name="start">Start</string>
    <string name="stop">Stop</string>
    <string name="status_idle">On your phone, open Golf and choose Watch.</string>
    <string name="status_streaming">Swing after the tone from your phone.</string>
    <string name="status_phone_unreachable">Can\'t reach your phone. Move closer and try again.</string>
    <string name="status_no_sensor">This watch has no gyroscope.</string>
</resources>
