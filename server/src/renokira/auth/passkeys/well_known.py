"""The files through which iOS and Android let the app use this domain's passkeys."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from renokira.errors import NotFoundError
from renokira.settings import SettingsDependency

ANDROID_PACKAGE_NAME = "sg.renokira.app"

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_app_site_association(settings: SettingsDependency) -> JSONResponse:
    if settings.passkey_ios_app_id is None:
        raise NotFoundError("PASSKEY_IOS_APP_ID is not set.")
    return JSONResponse({"webcredentials": {"apps": [settings.passkey_ios_app_id]}})


@router.get("/assetlinks.json")
async def get_asset_links(settings: SettingsDependency) -> JSONResponse:
    if not settings.passkey_android_fingerprints:
        raise NotFoundError("PASSKEY_ANDROID_FINGERPRINTS is not set.")
    statement = {
        "relation": [
            "delegate_permission/common.get_login_creds",
            "delegate_permission/common.handle_all_urls",
        ],
        "target": {
            "namespace": "android_app",
            "package_name": ANDROID_PACKAGE_NAME,
            "sha256_cert_fingerprints": settings.passkey_android_fingerprints,
        },
    }
    return JSONResponse([statement])
