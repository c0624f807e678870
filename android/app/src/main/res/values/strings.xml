<resources>
    <string name="app_name">Lotseal</string>
</resources>
