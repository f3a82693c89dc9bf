from renokira.errors import ApiError


class UnknownReferenceError(ApiError):
    status_code = 422
    code = "unknown_reference"


class CycleError(ApiError):
    status_code = 422
    code = "cycle"


class HandoverRuleError(ApiError):
    status_code = 409
    code = "handover_rule"
