// Android 14 lets a background app record only from a service that declares the microphone type.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins')

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask'
const PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  'android.permission.BLUETOOTH_CONNECT',
]

function declareService(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults)
  const otherServices = (application.service ?? []).filter(
    (service) => service.$['android:name'] !== SERVICE_NAME,
  )
  const attributes = { 'android:name': SERVICE_NAME, 'android:foregroundServiceType': 'microphone' }
  application.service = [...otherServices, { $: attributes }]
  return config
}

module.exports = function withCallService(config) {
  return withAndroidManifest(
    AndroidConfig.Permissions.withPermissions(config, PERMISSIONS),
    declareService,
  )
}
