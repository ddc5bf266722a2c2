import uuid

from odoo import Command, api, fields, models

DEFAULT_FORM_ARCH = """
<form create="false">
    <sheet>
        <h1 invisible="context.get('default_x_project_task_id')">
            <field name="x_project_task_id"/>
        </h1>
        <group>
            <field name="x_comments"/>
        </group>
    </sheet>
</form>
"""


class WorksheetTemplate(models.Model):
    """A template owns a generated answer model, its form view and a window action.

    To design a worksheet, create ir.model.fields rows on model_id and write the arch of the
    model's form view.
    """

    _name = "worksheet.template"
    _description = "Worksheet Template"

    name = fields.Char(required=True)
    active = fields.Boolean(default=True)
    model_id = fields.Many2one("ir.model", readonly=True, ondelete="cascade")
    action_id = fields.Many2one("ir.actions.act_window", readonly=True)

    @api.model_create_multi
    def create(self, vals_list):
        templates = super().create(vals_list)
        for template in templates:
            template.model_id = template._create_answer_model()
            template._create_name_field()
            template._create_access_rule()
            template._create_form_view()
            template.action_id = template._create_window_action()
        return templates

    def _create_answer_model(self):
        task_field = {
            "name": "x_project_task_id",
            "field_description": "Task",
            "ttype": "many2one",
            "relation": "project.task",
            "required": True,
            "on_delete": "cascade",
        }
        comments_field = {"name": "x_comments", "field_description": "Comments", "ttype": "html"}
        return self.env["ir.model"].create(
            {
                "name": self.name,
                # The suffix is random so that a client cannot derive the name from the template id.
                "model": f"x_worksheet_{uuid.uuid4().hex[:8]}",
                "field_id": [Command.create(task_field), Command.create(comments_field)],
            }
        )

    def _create_name_field(self):
        self.env["ir.model.fields"].create(
            {
                "model_id": self.model_id.id,
                "name": "x_name",
                "field_description": "Name",
                "ttype": "char",
                "related": "x_project_task_id.name",
            }
        )

    def _create_access_rule(self):
        self.env["ir.model.access"].create(
            {
                "name": f"{self.model_id.model} user",
                "model_id": self.model_id.id,
                "group_id": self.env.ref("project.group_project_user").id,
                "perm_read": True,
                "perm_write": True,
                "perm_create": True,
                "perm_unlink": True,
            }
        )

    def _create_form_view(self):
        self.env["ir.ui.view"].create(
            {
                "name": f"{self.model_id.model} form",
                "model": self.model_id.model,
                "type": "form",
                "arch": DEFAULT_FORM_ARCH,
            }
        )

    def _create_window_action(self):
        return self.env["ir.actions.act_window"].create(
            {"name": self.name, "res_model": self.model_id.model, "view_mode": "list,form"}
        )
