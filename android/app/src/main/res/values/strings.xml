<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">Pay Per Use</string>
    <string name="title_activity_main">Pay Per Use</string>
    <string name="package_name">app.payperusevehicle.rider</string>
    <string name="custom_url_scheme">app.payperusevehicle.rider</string>
</resources>
