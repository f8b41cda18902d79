package app.paidmark.widget;

import android.Manifest;
import android.content.Intent;
import android.content.pm.PackageManager;
import android.content.pm.ResolveInfo;
import android.net.Uri;
import android.os.ParcelFileDescriptor;
import com.reactnativeandroidwidget.RNWidgetImageProvider;
import java.io.FileNotFoundException;

/** Serves the rendered widget images, which contain amounts and project names, only to launchers. */
public class LauncherImageProvider extends RNWidgetImageProvider {
  @Override
  public ParcelFileDescriptor openFile(Uri uri, String mode) throws FileNotFoundException {
    if (isCallerSystemWidgetHost() || isCallerDefaultLauncher()) {
      return super.openFile(uri, mode);
    }
    throw new FileNotFoundException("Calling package " + getCallingPackage() + " is not allowed to read " + uri);
  }

  /** Android grants BIND_APPWIDGET only to system apps, such as the preinstalled launcher. */
  private boolean isCallerSystemWidgetHost() {
    int permissionState = getContext().checkCallingPermission(Manifest.permission.BIND_APPWIDGET);
    return permissionState == PackageManager.PERMISSION_GRANTED;
  }

  private boolean isCallerDefaultLauncher() {
    Intent homeIntent = new Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME);
    PackageManager packageManager = getContext().getPackageManager();
    ResolveInfo launcher = packageManager.resolveActivity(homeIntent, PackageManager.MATCH_DEFAULT_ONLY);
    return launcher != null && launcher.activityInfo.packageName.equals(getCallingPackage());
  }
}
