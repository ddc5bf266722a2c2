from odoo import fields, models


class ProjectTask(models.Model):
    _inherit = "project.task"

    is_fsm = fields.Boolean(related="project_id.is_fsm")
    planned_date_begin = fields.Datetime("Start date")
    fsm_done = fields.Boolean("Task Done", copy=False)
    worksheet_template_id = fields.Many2one("worksheet.template")
    worksheet_signature = fields.Binary("Signature", copy=False)
    worksheet_signed_by = fields.Char("Signed By", copy=False)

    def action_fsm_validate(self, stop_running_timers=False):
        """Complete the tasks. Community has no timers, so stop_running_timers is unused."""
        self.write({"fsm_done": True, "state": "1_done"})
