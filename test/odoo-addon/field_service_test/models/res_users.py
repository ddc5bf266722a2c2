from odoo import fields, models


class ResUsers(models.Model):
    _inherit = "res.users"

    # Lets the administrator enable two-factor authentication for a test user over RPC.
    totp_secret = fields.Char(groups="base.group_system")
