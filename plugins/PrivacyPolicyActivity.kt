package com.relayfive.privacy

import android.app.Activity
import android.content.Intent
import android.content.pm.PackageManager
import android.net.Uri
import android.os.Bundle

/** Opens the privacy policy when a user follows its link in Health Connect. */
class PrivacyPolicyActivity : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val metaData = packageManager.getActivityInfo(componentName, PackageManager.GET_META_DATA).metaData
    startActivity(Intent(Intent.ACTION_VIEW, Uri.parse(metaData.getString("privacyPolicyUrl"))))
    finish()
  }
}
