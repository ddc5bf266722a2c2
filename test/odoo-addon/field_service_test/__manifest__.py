{
    "name": "Field Service contract test fixture",
    "summary": "Adds the documented Enterprise Field Service fields to Odoo Community.",
    "version": "1.0",
    "author": "Offline Field Service",
    "license": "LGPL-3",
    "depends": ["auth_totp", "hr_timesheet", "stock"],
    "data": ["security/ir.model.access.csv"],
}
