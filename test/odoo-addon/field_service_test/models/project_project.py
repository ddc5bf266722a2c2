from odoo import fields, models


class ProjectProject(models.Model):
    _inherit = "project.project"

    is_fsm = fields.Boolean("Field Service")
